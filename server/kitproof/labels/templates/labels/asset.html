{% extends "accounts/pages/base.html" %}

{% block title %}Kitproof{% endblock %}

{% block styles %}
  <style>
    .readiness {
      padding: 16px;
      border-radius: 12px;
      background: #c40909;
      color: #ffffff;
      text-align: center;
    }
    .readiness strong {
      display: block;
      font-size: 1.5rem;
    }
    .readiness.check_required {
      background: #f5cd47;
      color: #2e2929;
    }
    .readiness.ready {
      background: #0b7a4b;
    }
  </style>
{% endblock %}

{% block header %}
  {% if status %}
    <h1>{{ status.name }}</h1>
    <p>{{ status.asset_tag }}</p>
  {% else %}
    <h1>Kitproof</h1>
  {% endif %}
{% endblock %}

{% block content %}
  <div class="card">
    {% if status %}
      <p class="readiness {{ status.readiness }}">
        {% if status.readiness == "ready" %}
          <strong>In date</strong> Look it over before you use it.
        {% elif status.readiness == "check_required" %}
          <strong>Check first</strong> It needs a check before it is used.
        {% else %}
          <strong>Do not use</strong> Tell whoever supplied it.
        {% endif %}
      </p>
      {% for type_name, validity in status.certificates %}
        <div>
          <h2>{{ type_name }}</h2>
          <p>{{ validity }}</p>
        </div>
      {% endfor %}
      <p class="hint">As recorded at {{ status.local_time }}. Scan again for the latest.</p>
    {% elif is_throttled %}
      <p>Too many labels were scanned from this connection. Try again in a minute.</p>
    {% endif %}
    <a class="button" href="kitproof://assets/{{ asset_id }}">Open in Kitproof</a>
  </div>
{% endblock %}
