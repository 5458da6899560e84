export const account = {
  title: 'Account & Pro',
  noServer: {
    title: 'Accounts are not available',
    message:
      'This copy of Luffline is not connected to a server. Everything free works without one.',
  },
  signedOut: {
    title: 'Not signed in',
    message:
      'Recording is free without an account. Sign in to use Pro, or to open a shared account as coach or crew.',
  },
  signedIn: 'Signed in',
  expired: {
    title: 'Your sign-in has ended',
    message: 'Your sails are safe on this phone. Sign in again to carry on syncing.',
    coachMessage: 'Your question is saved, and goes to the coach when you sign in again.',
    marineMessage: 'Waves and current are fetched when you sign in again.',
    action: 'Sign in again',
  },
  settings: { title: 'Settings', subtitle: 'Theme, units, export and permissions' },
  signIn: {
    email: 'Email',
    showPassword: 'Show password',
    newPasswordHint: 'At least 8 characters.',
    modes: {
      password: {
        title: 'Sign in',
        link: 'Sign in with a password',
        introduction: 'Use the email and password of your account.',
        passwordLabel: 'Password',
        submit: 'Sign in',
      },
      code: {
        title: 'Sign in with a code',
        link: 'Email me a code instead',
        introduction: 'We will email you a six-digit code. No password is needed.',
        submit: 'Send code',
      },
      register: {
        title: 'Create an account',
        link: 'Create an account',
        introduction: 'We will email you a code to confirm your address.',
        passwordLabel: 'Password',
        submit: 'Create account',
      },
      reset: {
        title: 'Reset your password',
        link: 'Forgot your password?',
        introduction:
          'Choose a new password, and we will email you a code to confirm it. Your other devices will be signed out.',
        passwordLabel: 'New password',
        submit: 'Send code',
      },
    },
    code: {
      label: 'Six-digit code',
      introduction: 'We sent a code to {{email}}. It works for 10 minutes.',
      hint: 'Nothing yet? Look in your junk mail.',
      submit: 'Confirm',
      resend: 'Send a new code',
      resent: 'A new code is on its way.',
    },
    outcomes: {
      created: 'Your account has been created.',
      createdInstead:
        '{{email}} had no account, so we created one. If you expected your sails, sign out and try another address.',
      passwordChanged: 'Your password has been changed.',
      passwordChangedInstead:
        '{{email}} already had an account. Its password has been changed to this one, and its other devices are signed out.',
    },
  },
  changePassword: { title: 'Change password' },
  plan: {
    title: 'Subscription',
    free: 'Free',
    pro: 'Luffline Pro',
    status: {
      active: 'Active',
      grace: 'Payment due',
      expired: 'Ended',
      unconfirmed: 'Not confirmed',
    },
    freeDetail: 'Unlimited recording, with speed, VMG, tacks and gybes on every sail.',
    detail: {
      active: 'Paid until {{date}}.',
      unconfirmed:
        'Pro was paid until {{date}}. If it has renewed, it unlocks as soon as Luffline can check.',
      grace:
        'The store could not confirm your renewal. Check your payment details by {{date}} to keep Pro.',
      expired:
        'Pro ended on {{date}}. Sync has stopped. Sails on this phone stay here, and your backups are kept for when you have Pro again.',
    },
    manage: 'Manage subscription',
  },
  sync: {
    now: 'Sync now',
    phase: { upload: 'Backing up…', download: 'Fetching changes…' },
    upToDate: 'Every sail is backed up',
    wasUpToDate: 'Every sail was backed up at the last sync',
    unconfirmed: 'Your backup is not confirmed',
    incomplete_one: '{{count}} sail has not fully arrived',
    incomplete_other: '{{count}} sails have not fully arrived',
    incompleteHint_one:
      'Another phone has yet to back up {{count}} track. Open Luffline on that phone, and let it finish syncing.',
    incompleteHint_other:
      'Another phone has yet to back up {{count}} tracks. Open Luffline on that phone, and let it finish syncing.',
    unowned_one: '{{count}} sail is only on this phone',
    unowned_other: '{{count}} sails are only on this phone',
    waiting_one: '{{count}} sail is not backed up yet',
    waiting_other: '{{count}} sails are not backed up yet',
    lastSynced: 'Last synced {{time}}',
    neverSynced: 'Not synced on this phone yet',
    offline: 'You are offline. Sync carries on when you are back online.',
    failed: 'Sync did not finish',
    failedRows_one:
      '{{count}} item could not be synced. Check for an update to Luffline, then sync again.',
    failedRows_other:
      '{{count}} items could not be synced. Check for an update to Luffline, then sync again.',
  },
  adoption: {
    title: 'Only on this phone',
    sessions_one: '{{count}} sail',
    sessions_other: '{{count}} sails',
    boats_one: '{{count}} boat',
    boats_other: '{{count}} boats',
    sequences_one: '{{count}} start sequence',
    sequences_other: '{{count}} start sequences',
    question:
      'Add to {{email}}? Everything you add is backed up, and anyone who signs in to that account can see it.',
    freeQuestion:
      'Add to {{email}}? What you add is shown only while that account is signed in, and is backed up once it has Pro.',
    accept: 'Add to this account',
    decline: 'Keep on this phone only',
  },
  signOut: {
    title: 'Sign out',
    message:
      'Sails and boats that are in this account will be hidden until you sign in again. Anything that is only on this phone stays in view.',
    confirm: 'Sign out of this phone',
    unsynced_one: '{{count}} sail is not backed up yet. It is kept on this phone.',
    unsynced_other: '{{count}} sails are not backed up yet. They are kept on this phone.',
    remove: 'Remove backed-up data',
    removeHint:
      'Only what the server confirms it holds is removed, so you need to be online. It comes back when you sign in with Pro.',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This removes {{email}} and all its backups from the server, for everyone who uses it, and cannot be undone. Each phone keeps only the sails that were recorded or imported on it.',
    keep: 'Keep everything on this phone',
    keepHint_one: 'Otherwise {{count}} sail that came from the backup is removed.',
    keepHint_other: 'Otherwise {{count}} sails that came from the backup are removed.',
    subscription: 'This does not cancel your subscription. Cancel it in the store as well.',
    confirm: 'Delete for good',
    complete: 'Your account has been deleted.',
  },
  errors: {
    wrongPassword: 'That email or password is not right.',
    wrongCode: 'That code is not right, or it has expired.',
    tooManyWrongPasswords: 'Too many wrong passwords. Tap “Email me a code instead” to sign in.',
    tooManyWrongCodes: 'Too many wrong codes. Tap “Send a new code” to get another.',
    recording: 'Stop the recording first, because it belongs to the account you are leaving.',
  },
};
