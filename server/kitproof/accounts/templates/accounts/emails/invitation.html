{% extends "accounts/emails/base.html" %}

{% block introduction %}
  {{ organisation_name }} has invited you to Kitproof, its app for checking and borrowing equipment.
{% endblock %}

{% block footnote %}
  The link works once, within 7 days. If you were not expecting this, you can ignore it.
{% endblock %}
