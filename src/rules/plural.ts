/** "1 record", "1,200 records", "2 categories". */
export function countOf(count: number, noun: string): string {
  const figure = String(count).replace(/\B(?=(?:\d{3})+$)/g, ",");
  if (count === 1) return `${figure} ${noun}`;
  return `${figure} ${noun.replace(/([^aeiou])y$/, "$1ie")}s`;
}
