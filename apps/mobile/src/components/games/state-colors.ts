export const STATE_COLORS = {
  scheduled: 'text',
  live: 'green',
  awaiting: 'muted',
  final: 'text',
  postponed: 'caution',
} as const;
