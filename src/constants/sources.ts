export const APP_NAME = 'Amberkeep';

export const GALLERY_FOLDERS = {
  image: `Pictures/${APP_NAME}`,
  video: `Movies/${APP_NAME}`,
} as const;

/** The one place that names other companies' apps, hosts and packages. */
export const SOURCES = {
  messaging: {
    name: 'WhatsApp',
    editions: {
      standard: { name: 'WhatsApp', packageName: 'com.whatsapp' },
      business: { name: 'WhatsApp Business', packageName: 'com.whatsapp.w4b' },
    },
  },
  networkA: {
    name: 'Instagram',
    hosts: ['instagram.com', 'instagr.am', 'ig.me', 'cdninstagram.com'],
  },
  networkB: {
    name: 'Facebook',
    hosts: [
      'facebook.com',
      'fb.com',
      'fb.me',
      'fb.watch',
      'fb.gg',
      'fbwat.ch',
      'fbcdn.net',
      'fbsbx.com',
    ],
  },
} as const;

export const EDITIONS = SOURCES.messaging.editions;
