{% extends "core/page.html" %}
{% load tz %}
{% block title %}Dev console{% endblock %}
{% block head %}
{% if not error %}<meta http-equiv="refresh" content="5">{% endif %}
<style>
  form { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px 0; border-bottom: 1px solid var(--border); }
  form p { flex: 1 1 220px; margin: 0; }
  form button { width: auto; min-height: 40px; font-size: 0.875rem; }
</style>
{% endblock %}
{% block content %}
<h1>Dev console</h1>
<p class="secondary">Act as a spa manager or as a client.</p>
{% if error %}<p class="error" role="alert">{{ error }} <a href="/dev">Dismiss</a></p>{% endif %}

{% for alert in alerts %}
<form method="post" action="/dev/actions">
  {% csrf_token %}<input type="hidden" name="id" value="{{ alert.id }}">
  <p><strong>SOS from {{ alert.therapist }}</strong> at {{ alert.spa }}</p>
  <button name="action" value="acknowledge_sos" class="destructive">Acknowledge</button>
</form>
{% endfor %}

<h2>Join requests</h2>
{% for membership in join_requests %}
<form method="post" action="/dev/actions">
  {% csrf_token %}<input type="hidden" name="id" value="{{ membership.id }}">
  <p><strong>{{ membership.therapist }}</strong> to {{ membership.spa }}</p>
  <button name="action" value="approve_membership">Approve</button>
  <button name="action" value="reject_membership" class="tonal">Reject</button>
</form>
{% empty %}
<p class="secondary">No request is pending.</p>
{% endfor %}

<h2>Members</h2>
{% for membership in members %}
<form method="post" action="/dev/actions">
  {% csrf_token %}<input type="hidden" name="id" value="{{ membership.id }}">
  <p><strong>{{ membership.therapist }}</strong> at {{ membership.spa }}</p>
  <button name="action" value="assign_booking">Assign a booking</button>
  <button name="action" value="post_review" class="tonal">Post a review</button>
  <button name="action" value="toggle_pending_refund" class="tonal">{% if membership.therapist.priority_status == "refund_pending" %}Settle{% else %}Start{% endif %} a refund</button>
  <button name="action" value="expire_qr_codes" class="tonal">Expire QR</button>
  <button name="action" value="remove_membership" class="tonal">Remove</button>
</form>
{% empty %}
<p class="secondary">No therapist is approved.</p>
{% endfor %}

<h2>Bookings in the next 12 hours</h2>
{% for booking, code in bookings_with_codes %}
<form method="post" action="/dev/actions">
  {% csrf_token %}<input type="hidden" name="id" value="{{ booking.id }}">
  <p>
    <strong>{{ booking.client_display_name }}</strong> with {{ booking.therapist }}<br>
    <span class="secondary">
      {{ booking.start_at|timezone:booking.spa.timezone|time:"H:i" }} · {{ booking.get_status_display }}
      {% if code %}· code <strong>{{ code }}</strong>{% endif %}
    </span>
  </p>
  {% if booking.status == "checked_in" %}
  <button name="action" value="complete_booking">Complete</button>
  {% else %}
  {% if booking.status == "pending" %}
  <button name="action" value="confirm_booking">Confirm</button>
  {% else %}
  <button name="action" value="scan_qr_code">Scan QR as client</button>
  {% endif %}
  <button name="action" value="postpone_booking" class="tonal">Move 15 min</button>
  <button name="action" value="cancel_booking" class="tonal">Cancel</button>
  {% endif %}
</form>
{% empty %}
<p class="secondary">No booking is open.</p>
{% endfor %}

<h2>Text messages</h2>
{% for message in sms_messages %}
<form method="post" action="/dev/actions">
  {% csrf_token %}<input type="hidden" name="id" value="{{ message.to }}">
  <p><strong>{{ message.to }}</strong><br>{{ message.text|urlize }}</p>
  <button name="action" value="clear_sign_in_limits" class="tonal">Clear sign-in limits</button>
</form>
{% empty %}
<p class="secondary">The fake gateway has sent nothing.</p>
{% endfor %}
{% endblock %}
