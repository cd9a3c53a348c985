{% extends "accounts/pages/base.html" %}

{% block title %}Your weekly Kitproof email{% endblock %}

{% block header %}
  <h1>The weekly email is off</h1>
  <p>Your other Kitproof notifications and emails stay as they are.</p>
{% endblock %}

{% block content %}
  <div class="card">
    <p>To get it again, open Kitproof and turn on <strong>Weekly email</strong> in Settings.</p>
  </div>
{% endblock %}
