{% extends "accounts/emails/base.html" %}

{% block introduction %}
  Someone asked to reset your Kitproof password for {{ organisation_name }}.
{% endblock %}

{% block footnote %}
  The link works once, within 1 hour. If it was not you, ignore this email: your password stays the same.
{% endblock %}
