// No request data is interpolated into these pages: the form posts to its own URL, which holds the token.
import { MIN_PASSWORD_LENGTH } from "../../../api/accounts";

const STYLE_SHEET = `
:root { color-scheme: light dark; --page: #eeeeee; --card: #fafaf9; --field: #ffffff; --outline: #79716b;
  --text: #0c0a09; --supporting: #57534d; --error: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --page: #44403b; --card: #504a45; --field: #44403b; --outline: #beb9b6;
    --text: #f8f5f1; --supporting: #d6d3d1; --error: #fecaca; }
}
* { box-sizing: border-box; margin: 0; }
body { padding: 12vh 20px 40px; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
header, main { max-width: 420px; margin: 0 auto; }
header { padding: 0 24px 12px; color: var(--supporting); font: 0.75rem/1.4 ui-monospace, monospace;
  letter-spacing: 0.1em; text-transform: uppercase; }
main { padding: 24px; border-radius: 16px; background: var(--card); }
h1 { margin-bottom: 8px; font-size: 1.5rem; font-weight: 500; line-height: 1.25; }
p { color: var(--supporting); }
label { display: block; margin: 24px 0 8px; font-weight: 500; }
input, button { width: 100%; min-height: 48px; font: inherit; }
input { padding: 0 12px; border: 1px solid var(--outline); border-radius: 12px; background: var(--field); color: inherit; }
input[aria-invalid="true"] { border-color: var(--error); }
#hint { margin-top: 8px; font-size: 0.875rem; }
input[aria-invalid="true"] + #hint { color: var(--error); }
button { margin-top: 24px; border: 0; border-radius: 24px; background: var(--text); color: var(--page); font-weight: 500; cursor: pointer; }
button:active { opacity: 0.75; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
`;

const NOTICES = {
  changed: {
    title: "Password changed",
    text: "Go back to Perennial and sign in with your new password. Your kept memories are all there.",
  },
  expired: {
    title: "This link has expired",
    text: "A reset link works once, and only for a short while. Ask for a new one from the sign-in screen in Perennial.",
  },
  rateLimited: {
    title: "Too many attempts",
    text: "Wait an hour, then ask for a new link from the sign-in screen in Perennial.",
  },
  failed: {
    title: "Something went wrong",
    text: "Wait a moment, then open the link in the email again.",
  },
};

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Perennial</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>Perennial</header>
<main>
<h1>${title}</h1>
${content}
</main>
</body>
</html>`;
}

export function renderFormPage(validationMessage?: string): string {
  const isInvalid = validationMessage !== undefined;
  return renderPage(
    "Choose a new password",
    `<p>You'll be signed out on every phone. Your kept memories stay as they are.</p>
<form method="post">
<label for="password">New password</label>
<input id="password" name="password" type="password" autocomplete="new-password" required
  minlength="${MIN_PASSWORD_LENGTH}" aria-describedby="hint" aria-invalid="${isInvalid}" autofocus>
<p id="hint">${validationMessage ?? `At least ${MIN_PASSWORD_LENGTH} characters.`}</p>
<button type="submit">Save password</button>
</form>`,
  );
}

export function renderNoticePage(name: keyof typeof NOTICES): string {
  const { title, text } = NOTICES[name];
  return renderPage(title, `<p>${text}</p>`);
}
