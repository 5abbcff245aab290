export const record = {
  deletion: {
    label: 'Delete from this phone',
    title: 'Delete from this phone?',
    description:
      'Only this phone’s copy is deleted, with your answers and your part. Your family keeps theirs. This cannot be undone.',
    sealedTitle: 'The agreement still stands',
    sealedDescription:
      'Deleting withdraws no signature. Export the record first if you may need it again.',
    stalledTitle: 'Your family may still be waiting for you',
    stalledDescription: 'Once it is deleted here, this round can no longer be finished.',
  },
} as const
