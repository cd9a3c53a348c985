{% extends "accounts/pages/base.html" %}

{% block title %}Your weekly Kitproof email{% endblock %}

{% block header %}
  <h1>Turn off the weekly email?</h1>
  <p>It lists what must not be used, is overdue or needs renewing.</p>
{% endblock %}

{% block content %}
  <form class="card" method="post">
    <p>Your other Kitproof notifications and emails stay as they are.</p>
    <button class="button">Turn off the weekly email</button>
  </form>
{% endblock %}
