import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// A failed assertion or query would otherwise print the whole element tree.
function describeScreen() {
  const texts = screen
    .queryAllByText(/./)
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  return texts.join(' | ');
}

function queryElements(name) {
  const labelledElements = screen.queryAllByLabelText(name);
  return labelledElements.length > 0 ? labelledElements : screen.queryAllByText(name);
}

/** Polls `getResult`, which may be async, and returns its first truthy result. */
export function waitUntil(getResult, description = 'condition was not met') {
  return waitFor(
    async () => {
      const result = await getResult();
      if (!result) throw new Error(description);
      return result;
    },
    { onTimeout: () => new Error(`${description}. Visible text: ${describeScreen()}`) },
  );
}

/** Waits for an element whose accessibility label or text is `name`, and returns the last one. */
export async function findElement(name) {
  await waitUntil(() => hasElement(name), `no element is named ${name}`);
  // A snapshot can replace the element while the wait is ending, so it is looked up afterwards.
  return queryElements(name).at(-1) ?? findElement(name);
}

export function hasElement(name) {
  return queryElements(name).length > 0;
}

export function waitForRemoval(name) {
  return waitUntil(() => !hasElement(name), `an element is still named ${name}`);
}

/** Presses each named element in turn. */
export async function pressElement(...names) {
  for (const name of names) fireEvent.press(await findElement(name));
}

export async function typeText(label, text) {
  fireEvent.changeText(await findElement(label), text);
}

/** Sets a switch, a slider or the date picker. */
export async function changeValue(label, value) {
  fireEvent(await findElement(label), 'valueChange', value);
}

/** Enters a score such as "6-4 7-5" on the keypad of the score grid. */
export async function enterScore(score) {
  await pressElement(...score.split(/[- ]/).map((value) => `Enter ${value}`));
}
