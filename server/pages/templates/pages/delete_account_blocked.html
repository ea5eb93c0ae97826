{% extends "core/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Something to settle first</h1>
<p>You can delete your account as soon as {{ blockers|pluralize:"this is,these are" }} done.</p>
<ul>
  {% for blocker in blockers %}
  <li>
    {% if blocker.type == "active_bookings" %}
    <strong>{{ blocker.booking_count }} active or upcoming booking{{ blocker.booking_count|pluralize }}.</strong>
    Ask {{ blocker.spa.name }} to complete or reassign {{ blocker.booking_count|pluralize:"it,them" }}.
    {% if blocker.spa.front_desk_phone_number %}<a href="tel:{{ blocker.spa.front_desk_phone_number }}">Call the spa</a>{% endif %}
    {% elif blocker.type == "active_sos" %}
    <strong>Your SOS is active.</strong> Close it in the app once you are safe.
    {% else %}
    <strong>A {% if blocker.type == "refund_pending" %}refund{% else %}payment{% endif %} is in progress.</strong>
    <a href="{% url 'support' %}">Support</a> can tell you when it will clear.
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endblock %}
