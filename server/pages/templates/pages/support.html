{% extends "core/page.html" %}
{% block title %}Support{% endblock %}
{% block content %}
<h1>Support</h1>
<p>For help with the app, write to {{ operator_name }} at <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. For anything about a booking or your pay, ask your spa.</p>

<h2>My sign-in code hasn't arrived</h2>
<p>Check the country and the number, then tap Resend code after a minute. You can resend five times an hour, and only the newest code works.</p>

<h2>My request is still pending</h2>
<p>A manager at the spa approves it. Your bookings open as soon as they do.</p>

<h2>A client can't check in</h2>
<p>Check-in works for confirmed bookings on the day of the service, from 30 minutes before the start until the end. If the booking asks for a code, tap the QR icon and then Enter client code. Five wrong codes pause code entry for 10 minutes, and your QR code keeps working meanwhile.</p>

<h2>A booking is missing or wrong</h2>
<p>Pull down on Bookings to refresh. If it is still wrong, call the spa, because only the spa can change a booking.</p>

<h2>I forgot my PIN</h2>
<p>Tap Forgot PIN on the lock screen, then sign in again with a text code.</p>

<h2>I want to delete my account</h2>
<p>Open Profile and tap Delete account, or <a href="{% url 'delete_account' %}">delete it on the web</a>. If a payment or refund is in progress, write to us and we'll tell you when it will clear.</p>

<h2>I have a new phone</h2>
<p>Sign in with the same number. Your old phone is signed out automatically.</p>
{% endblock %}
