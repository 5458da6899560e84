export const api = {
  errors: {
    offline: 'You are offline. Connect and try again.',
    noServer: 'This copy of Luffline is not connected to a server.',
    unreachable: 'Luffline’s server cannot be reached. Check your connection.',
    timeout: 'The server took too long to answer. Check your connection.',
    invalidResponse:
      'The reply did not come from Luffline. This Wi-Fi may need you to log in first.',
    signedOut: 'Sign in to continue.',
    invalidRequest: 'The server did not accept that. Check for an update to Luffline.',
    unauthenticated: 'Your sign-in has ended. Please sign in again.',
    accountDeleted:
      'The account has been deleted. Sails recorded or imported on this phone stay here.',
    invalidCredentials: 'That email, password or code is not right.',
    proRequired: 'That needs Luffline Pro.',
    notFound: 'The server could not find that.',
    receiptInUse:
      'That subscription belongs to another Luffline account. Sign in to that one to use it.',
    resyncRequired: 'The server is missing some of your data. Sync again to send it.',
    quotaExceeded:
      'This account has used all {{quotaGb}} GB of its backup space. New sails are kept on this phone. Delete sails you no longer need, then sync again.',
    payloadTooLarge: 'That is too large to send.',
    invalidReceipt: 'The store did not confirm that purchase.',
    rateLimited: 'Too many attempts for now. Wait a while and try again.',
    internal: 'The server ran into a problem. Try again shortly.',
    unavailable: 'The server is unavailable at the moment. Try again shortly.',
  },
  validation: {
    email: 'Enter a full email address.',
    code: 'Enter the six digits from the email.',
    passwordRequired: 'Enter a password.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong: 'That password is too long. Use a shorter one.',
    unsupportedCharacter: 'That contains a character that cannot be saved.',
  },
};
