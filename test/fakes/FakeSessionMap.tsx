import { Pressable, View } from 'react-native';

/** `changeValue('Map surface', coordinates)` taps the map at `coordinates`. */
export function FakeSessionMap({ pins, onPinPress, onMapPress }) {
  return (
    <View aria-label="Map surface" onValueChange={onMapPress}>
      {pins.map(({ id, label }) => (
        <Pressable key={id} aria-label={label} onPress={() => onPinPress(id)} />
      ))}
    </View>
  );
}
