{% extends "core/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Confirm deletion</h1>
<p>We've sent a code to {{ values.phone }}. Deleting your account can't be undone.</p>
<form method="post" action="{% url 'confirm_deletion' %}">
  {% csrf_token %}
  <input type="hidden" name="phone" value="{{ values.phone }}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" value="{{ values.code }}" required>
  <label for="confirmation">Type DELETE</label>
  <input id="confirmation" name="confirmation" autocomplete="off" autocapitalize="characters" value="{{ values.confirmation }}" required>
  {% include "pages/delete_account_error.html" %}
  <p><button class="destructive">Delete my account</button></p>
</form>
<p><a href="{% url 'delete_account' %}">Ask for a new code</a></p>
{% endblock %}
