/** Joins the parts that are present: "Thesis draft · 30 min". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
