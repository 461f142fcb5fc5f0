/** What the app stores on a phone that is past the age gate. */
export function deviceStorage(stores: { session?: object; preferences?: object }) {
  const age = { ageConfirmed: true, blockedUntil: null };
  return Object.entries({ age, ...stores }).map(([name, state = {}]) => ({
    name: `overline.${name}`,
    value: JSON.stringify({ state, version: 1 }),
  }));
}
