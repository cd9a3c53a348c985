<style>
  :root {
    --page: #f1f2f3;
    --card: #ffffff;
    --text: #2e2929;
    --secondary-text: #5e5e5e;
    --border: #e3e3ed;
    --field-border: #8e8e99;
    --link: #006ec2;
    --danger: #c40909;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #040b11;
      --card: #0d1b2a;
      --text: #ebebf0;
      --secondary-text: #a4a4ad;
      --border: #35383f;
      --field-border: #6b7280;
      --link: #5db2f5;
      --danger: #ff8a80;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    display: flex;
    min-height: 100vh;
    padding: 24px 16px;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    width: 100%;
    max-width: 440px;
    margin: auto;
  }
  header {
    margin-bottom: 24px;
    color: var(--secondary-text);
    text-align: center;
  }
  h1 {
    margin: 8px 0 4px;
    color: var(--text);
    font-size: 1.5rem;
    line-height: 1.3;
  }
  h2,
  label {
    display: block;
    margin-bottom: 6px;
    font-size: 0.9375rem;
    font-weight: 600;
  }
  input {
    width: 100%;
    min-height: 50px;
    padding: 0 14px;
    border: 1px solid var(--field-border);
    border-radius: 12px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  input[readonly] {
    border-color: var(--border);
    background: var(--page);
    text-overflow: ellipsis;
  }
  input[aria-invalid] {
    border-color: var(--danger);
  }
  :focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 1px;
  }
  .card {
    display: grid;
    gap: 16px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--card);
  }
  .hint,
  .errorlist {
    margin-top: 6px;
    padding: 0;
    color: var(--secondary-text);
    font-size: 0.875rem;
    list-style: none;
  }
  .errorlist {
    color: var(--danger);
    font-weight: 600;
  }
  .button {
    padding: 15px;
    border: 0;
    border-radius: 12px;
    background: #006ec2;
    color: #ffffff;
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button:active {
    opacity: 0.7;
  }
</style>
