// STARTER
export function NoteEditorScreen(): null {
  return null;
}
