{% extends "accounts/pages/base.html" %}

{% block header %}
  {% if is_invitation %}
    <h1>Join {{ user.organisation.name }}</h1>
    <p>Welcome, {{ user.name }}. Choose a password for Kitproof.</p>
  {% else %}
    <h1>Choose a new password</h1>
    <p>You will be signed out of Kitproof on every device.</p>
  {% endif %}
{% endblock %}

{% block content %}
  <form class="card" method="post">
    <div>
      <label for="email">Email address</label>
      <input id="email" type="email" autocomplete="username" value="{{ user.email }}" readonly />
    </div>
    {% for field in form %}
      <div>
        <label for="{{ field.id_for_label }}">{{ field.label }}</label>
        {{ field }}
        {{ field.errors }}
        {% if field.name == "password" %}
          <p class="hint">At least 8 characters. Three random words work well.</p>
        {% endif %}
      </div>
    {% endfor %}
    <button class="button">Save password</button>
  </form>
{% endblock %}
