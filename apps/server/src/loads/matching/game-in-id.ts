/** The day and teams that core's `gameId` put into an id. */
export function gameInId(id: string): { day: string; teamIds: [string, string] } {
  const [sport, year, month, date, one, other] = id.split('-');
  return { day: `${year}-${month}-${date}`, teamIds: [`${sport}-${one}`, `${sport}-${other}`] };
}
