/** Joins the parts that are present with a middle dot: "Padel · Sun 10:00". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
