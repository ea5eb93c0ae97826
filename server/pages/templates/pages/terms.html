{% extends "core/page.html" %}
{% block title %}Therapist terms{% endblock %}
{% block content %}
<h1>Therapist terms</h1>
<p class="secondary">Version {{ terms_version }}</p>
<p>These terms are between you and {{ operator_name }}, which runs Vetiver. You accept them when you create an account.</p>

<h2>Who Vetiver is for</h2>
<p>You must be at least 18 and work, or want to work, as a therapist at a partner spa. Clients book through a separate app.</p>

<h2>No employment or agency</h2>
<p>Vetiver is a workflow tool. Using it creates no employment or agency link between you and {{ operator_name }}, or between you and any spa. Pay, hours and all other terms of your work are agreed between you and the spa.</p>
<p>Revenue in the app is the total of booking prices. It is not your pay.</p>

<h2>Spas and bookings</h2>
<p>Each spa decides who joins its team and which bookings to assign, and is responsible for the details it enters. A spa can end your membership, which hides its bookings from you.</p>

<h2>What we ask of you</h2>
<ul>
  <li>Use your own mobile number and never share a sign-in code.</li>
  <li>Keep your profile truthful.</li>
  <li>Check a client in only once they have arrived.</li>
  <li>Use clients' names and notes only for their treatment, and keep them private.</li>
</ul>
<p>We may suspend an account that breaks these terms.</p>

<h2>SOS</h2>
<p>An SOS alerts your spa's managers. It does not contact the police or an ambulance, it needs a connection, and we cannot promise that a manager responds. In an emergency, call your local emergency number too.</p>

<h2>Leaving</h2>
<p>You can delete your account at any time, once your active bookings and any pending payment or refund are settled.</p>

<h2>Service limits</h2>
<p>Check-in and changes need a connection. Without one, the app shows its last saved copy, which may be out of date. We work to keep Vetiver running, but cannot promise that it is never interrupted.</p>

<h2>Questions</h2>
<p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
