{% extends "core/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p>This erases your profile, number, photo and hours, and ends your spa memberships. Reviews are kept without a link to you. You can also do it in the app, under Profile.</p>
<p>First we'll text you a code, to be sure it's you.</p>
<form method="post" action="{% url 'delete_account' %}">
  {% csrf_token %}
  <label for="phone">Mobile number, with + and country code</label>
  <input id="phone" name="phone" type="tel" autocomplete="tel" value="{{ values.phone }}" required>
  {% include "pages/delete_account_error.html" %}
  <button>Send code</button>
</form>
{% endblock %}
