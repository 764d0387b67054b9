const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  label, input, button { display: block; width: 100%; box-sizing: border-box; font: inherit }
  input, button { min-height: 44px; margin-bottom: 1rem; padding: 0 .75rem }
  [role=alert] { color: #b00020 }`;

export const loginPage = (refused: boolean): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test identity provider</title>
<style>${STYLE}</style>
<main>
  <h1>Test identity provider</h1>
  <p>Use a login from dev/accounts.json, or another address with the password in dev/signOn/guest.json.</p>
  ${refused ? '<p role="alert">Wrong address or password.</p>' : ''}
  <form method="post">
    <label>Work email <input name="email" type="email" required></label>
    <label>Work password <input name="password" type="password" required></label>
    <button>Continue</button>
    <button name="cancel" value="yes" formnovalidate>Cancel</button>
  </form>
</main>`;

/** Hands the redirect to the browser entry. A phone's web view stops before it loads this. */
export const redirectPage = (appOrigins: string[]): string => `<!doctype html>
<script>
  for (const origin of ${JSON.stringify(appOrigins)}) parent.postMessage(location.href, origin);
</script>`;
