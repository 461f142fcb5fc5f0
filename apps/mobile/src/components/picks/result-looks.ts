export const RESULT_LOOKS = {
  pending: { icon: 'time-outline', color: 'muted' },
  hit: { icon: 'checkmark-circle', color: 'green' },
  miss: { icon: 'close-circle', color: 'red' },
  void: { icon: 'remove-circle', color: 'muted' },
} as const;
