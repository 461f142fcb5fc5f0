/** The day and teams that core's `gameId` put into an id. */
export function gameInId(id: string): { day: string; teamIds: string[] } {
  const [sport = '', ...parts] = id.split('-');
  return {
    day: parts.slice(0, 3).join('-'),
    teamIds: parts.slice(3).map((letters) => `${sport}-${letters}`),
  };
}
