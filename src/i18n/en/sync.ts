export const sync = {
  title: 'iCloud',
  toggle: 'Sync with iCloud',
  toggleDescription: 'Windows, queue and history',
  pausedWithoutPro: 'Paused until you restore Pro. Nothing was deleted.',
  footnote:
    'Your data is encrypted in your own iCloud. Alert settings, appearance and a running focus stay on this device.',
  syncNow: 'Sync now',
  status: {
    syncing: 'Syncing…',
    upToDate: 'Up to date',
    partial: 'Partly synced',
    waiting: 'Waiting to sync',
    lastSynced: 'Last synced {{age}}',
    neverSynced: 'Not synced yet',
    unsent_one: '{{count}} change waiting',
    unsent_other: '{{count}} changes waiting',
    skipped_one:
      '{{count}} change couldn’t be read. Update Batnap on this device to get it.',
    skipped_other:
      '{{count}} changes couldn’t be read. Update Batnap on this device to get them.',
  },
  problem: {
    offline: {
      title: 'Offline',
      description: 'Batnap syncs when you’re back online.',
    },
    signed_out: {
      title: 'Signed out of iCloud',
      description:
        'Sign in to your Apple Account in the Settings app, and turn on iCloud for Batnap.',
    },
    restricted: {
      title: 'iCloud is restricted',
      description: 'Screen Time or a device profile blocks iCloud here.',
    },
    quota_exceeded: {
      title: 'iCloud is full',
      description:
        'Free up iCloud storage in the Settings app. Your changes are safe on this device.',
    },
    unavailable: {
      title: 'iCloud isn’t responding',
      description: 'Batnap keeps trying. Your changes are safe on this device.',
    },
    different_user: {
      title: 'Different iCloud user',
      description:
        'Someone else is signed in to iCloud, so sync is paused. Continuing merges this device’s data with theirs.',
    },
    cloud_deleted: {
      title: 'iCloud data was deleted',
      description:
        'It was deleted from another device or in the Settings app. Everything is still on this device.',
    },
  },
  restart: {
    different_user: 'Sync with this iCloud user',
    cloud_deleted: 'Upload this device’s data',
  },
  delete: {
    action: 'Delete iCloud data',
    title: 'Delete Batnap’s data from iCloud?',
    description:
      'Each device keeps its own copy. Sync turns off here and pauses on your other devices.',
    confirm: 'Delete from iCloud',
    done: 'Deleted from iCloud. Sync is off.',
    failed: '{{reason}}. Your iCloud data wasn’t deleted.',
  },
} as const;
