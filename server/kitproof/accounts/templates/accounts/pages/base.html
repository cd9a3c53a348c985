<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; form-action 'self'" />
    <title>{% block title %}Your Kitproof password{% endblock %}</title>
    {% include "accounts/pages/styles.html" %}
    {% block styles %}{% endblock %}
  </head>
  <body>
    <main>
      <header>
        <svg
          role="img"
          aria-label="Kitproof"
          width="72"
          height="72"
          viewBox="0 0 96 96">
          <rect width="96" height="96" rx="22" fill="#006ec2" />
          <path
            d="M37 34v-6a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v6"
            stroke="#fff"
            stroke-width="5"
            fill="none" />
          <rect x="19" y="33" width="58" height="40" rx="7" fill="#fff" />
          <path
            d="M37 53l8 8 15-16"
            stroke="#006ec2"
            stroke-width="6"
            stroke-linecap="round"
            stroke-linejoin="round"
            fill="none" />
        </svg>
        {% block header %}{% endblock %}
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
