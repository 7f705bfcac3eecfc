// STARTER
export function ContactActions(_props: { userId: string }): null {
  return null;
}
