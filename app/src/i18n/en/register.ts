export const register = {
  title: 'Register this device',
  lead: 'Use the details that your administrator sent by e-mail or text.',
  labels: { domainId: 'Domain ID', userId: 'User ID', code: 'Registration code' },
  missing: {
    domainId: 'Enter the domain ID',
    userId: 'Enter your user ID',
    code: 'Enter the registration code',
  },
  submit: 'Register',
  scan: 'Scan invitation',
  scanHint: 'Point the camera at the QR code in your invitation',
  notAnInvitation: 'This code is not an invitation',
  codeNotRecognised: 'Code not recognised',
  installationNotFound: 'Installation not found',
  sessionEnded:
    'Your session has ended. Ask your administrator for a new code. Unsent work is kept, and goes out once you register again.',
  saveFirst: 'Your session has ended. Save or discard this, then register again.',
  alreadyRegistered:
    'This phone is already registered. Unregister in Settings to use this invitation.',
} as const;
