import { CODE_LIFETIME_MIN } from '../auth/signInCodeService';
import { escapeHtml, renderLayout } from './renderLayout';

interface FormState {
  email: string;
  errorMessage?: string;
}

const CONSEQUENCES_HTML = `
<section>
  <h2>What happens</h2>
  <ul>
    <li><strong>Deleted immediately:</strong> your email address, password, and every sail, track,
      boat, polar and coach chat on the server. This cannot be undone.</li>
    <li><strong>Kept:</strong> sails stay on the phone that recorded or imported them. The server
      keeps a random account number, to tell your phones about the deletion. Its backups hold a
      copy of your data until they expire.</li>
    <li><strong>Your subscription is not cancelled.</strong> Cancel it in the App Store or Google
      Play as well.</li>
  </ul>
</section>`;

function renderField(label: string, attributesHtml: string, errorMessage?: string): string {
  return `
    <label for="field">${label}</label>
    <input id="field" required ${attributesHtml}
      ${errorMessage ? 'aria-invalid="true" aria-describedby="error"' : ''}>
    ${errorMessage ? `<p id="error" role="alert">${escapeHtml(errorMessage)}</p>` : ''}`;
}

export function renderEmailPage({ email, errorMessage }: FormState): string {
  const attributesHtml = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return renderLayout(
    'Delete your account',
    `<p>We will email you a code to check that the Luffline account is yours. Nothing is deleted
      until you enter it.</p>
    <form method="post">
      ${renderField('Email', attributesHtml, errorMessage)}
      <button class="primary">Send code</button>
    </form>
    ${CONSEQUENCES_HTML}`,
  );
}

export function renderCodePage({ email, errorMessage }: FormState): string {
  const attributesHtml = 'name="code" inputmode="numeric" autocomplete="one-time-code" autofocus';
  return renderLayout(
    'Enter your code',
    `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. It works for ${CODE_LIFETIME_MIN}
      minutes. Nothing yet? Look in your junk mail.</p>
    <form method="post">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      ${renderField('Six-digit code', attributesHtml, errorMessage)}
      <button class="danger" name="intent" value="delete">Delete for good</button>
      <button formnovalidate>Send a new code</button>
      <a href="">Use another address</a>
    </form>
    ${CONSEQUENCES_HTML}`,
  );
}

export function renderDeletedPage(email: string): string {
  return renderLayout(
    'Your account has been deleted',
    `<p><strong>${escapeHtml(email)}</strong> and its data have been removed from the server.</p>
    <p>If you have Luffline Pro, cancel it in the App Store or Google Play, so that you are not
      charged again.</p>`,
  );
}

export function renderNoAccountPage(email: string): string {
  return renderLayout(
    'No account uses that address',
    `<p>There is no Luffline account for <strong>${escapeHtml(email)}</strong>, so nothing was
      deleted.</p>
    <a href="">Use another address</a>`,
  );
}
