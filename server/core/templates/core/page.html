{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Vetiver</title>
    <link rel="icon" href="{% static 'core/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'core/page.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <p class="brand"><img src="{% static 'core/logo.svg' %}" alt="" width="28" height="28">Vetiver</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="Legal and support">
        <a href="{% url 'privacy' %}">Privacy policy</a>
        <a href="{% url 'terms' %}">Terms</a>
        <a href="{% url 'support' %}">Support</a>
      </nav>
      <p>Vetiver is run by {{ operator_name }}.</p>
    </footer>
  </body>
</html>
