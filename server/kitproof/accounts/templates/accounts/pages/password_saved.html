{% extends "accounts/pages/base.html" %}

{% block header %}
  <h1>{% if is_invitation %}You are all set{% else %}Password changed{% endif %}</h1>
  <p>You can now sign in with your new password.</p>
{% endblock %}

{% block content %}
  <div class="card">
    <p>Open Kitproof on your phone or tablet and sign in as <strong>{{ user.email }}</strong>.</p>
    <a class="button" href="kitproof://sign-in?email={{ user.email|urlencode:'' }}">Open Kitproof</a>
    <p class="hint">No app yet? Ask your supervisor how to install it.</p>
  </div>
{% endblock %}
