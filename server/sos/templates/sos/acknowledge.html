{% extends "core/page.html" %}
{% load tz %}
{% block title %}SOS{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
{% if alert.status == "active" %}
<h1>{{ alert.therapist.display_name }} needs help</h1>
<p class="secondary">SOS raised at {{ alert.created_at|timezone:alert.spa.timezone|date:"H:i \o\n j F" }}</p>
<ul>
  <li><strong>{{ alert.spa.name }}{% if alert.room %}, {{ alert.room }}{% endif %}</strong></li>
  {% if alert.coordinates %}<li>Location: <a href="geo:{{ alert.coordinates }}">{{ alert.coordinates }}</a></li>{% endif %}
  <li>Their phone: <a href="tel:{{ alert.therapist.user.phone }}">{{ alert.therapist.user.phone }}</a></li>
  <li>Emergency number: <a href="tel:{{ alert.spa.emergency_phone_number }}">{{ alert.spa.emergency_phone_number }}</a></li>
</ul>
{% if alert.acknowledged_at %}
<p class="notice" role="status">Their app now shows that a manager has seen this. Please go to them or send help.</p>
{% else %}
<form method="post"><button class="destructive">I've seen this</button></form>
{% endif %}
{% else %}
<h1>This SOS is closed</h1>
<p>{% if alert.status == "resolved" %}The therapist has said that they are safe.{% else %}The therapist has said that it was a false alarm.{% endif %}</p>
{% endif %}
{% endblock %}
