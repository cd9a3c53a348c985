{% extends "accounts/pages/base.html" %}

{% block header %}
  <h1>This link no longer works</h1>
  <p>It has expired, been used or been replaced by a newer one.</p>
{% endblock %}

{% block content %}
  <div class="card">
    <div>
      <h2>Get a new link</h2>
      <p>Open Kitproof and choose <strong>Forgot your password?</strong> This works for an invitation too.</p>
    </div>
    <a class="button" href="kitproof://sign-in">Open Kitproof</a>
  </div>
{% endblock %}
