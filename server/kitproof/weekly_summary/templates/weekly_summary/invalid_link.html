{% extends "accounts/pages/base.html" %}

{% block title %}Your weekly Kitproof email{% endblock %}

{% block header %}
  <h1>This link does not work</h1>
  <p>It may have been copied only in part.</p>
{% endblock %}

{% block content %}
  <div class="card">
    <p>To stop the email, open Kitproof and turn off <strong>Weekly email</strong> in Settings.</p>
  </div>
{% endblock %}
