{% extends "core/page.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="secondary">Version {{ terms_version }}</p>
<p>Vetiver is a work app for therapists at partner spas. {{ operator_name }} runs it and is responsible for the information described here.</p>

<h2>What we collect, and why</h2>
<ul>
  <li><strong>Your mobile number</strong>, to text you a sign-in code. It is linked to your account.</li>
  <li><strong>Your name</strong> and, if you add them, your photo, bio, experience and specialties, so that spas know who is asking to join. We remove location and camera details from photos.</li>
  <li><strong>Your weekly hours and time off</strong>, so that spas know when to book you.</li>
  <li><strong>Your activity list</strong>, your language, and whether you want texts about late changes.</li>
  <li><strong>Reviews</strong> that clients leave about your work.</li>
  <li><strong>SOS alerts</strong>, with your location at that moment if you allow it. We never collect your location at any other time.</li>
  <li><strong>Crash reports</strong>: the error, your phone's model and an installation id, without your name, number or clients.</li>
  <li><strong>Your confirmation</strong> that you are 18 or older, and the version of the terms that you accepted.</li>
  <li><strong>Your work records</strong>: the spas you ask to join, the bookings they assign to you, and when and how each client checked in.</li>
  <li><strong>Sign-in attempts</strong>, counted by a scrambled form of your number and network address, to stop abuse.</li>
</ul>

<h2>Who sees it</h2>
<ul>
  <li>A spa that you ask to join sees your profile and, once it approves you, your hours and its own bookings with you. It sees when you are free, but never your bookings at another spa.</li>
  <li>If you turn on the calendar link, anyone who has it sees the service, time and spa of your bookings, until you turn it off.</li>
  <li>A spa sees your number only when you raise an SOS there. Its managers then get your name, number, room and location.</li>
  <li>Mobile carriers and our e-mail provider handle the messages that we send.</li>
  <li>Google processes crash reports for us, through Firebase Crashlytics.</li>
</ul>
<p>We do not sell your information, show advertising or track you across other apps.</p>

<h2>Your clients</h2>
<p>You see a client's name and the spa's notes for a booking. Vetiver does not store clients' phone numbers or e-mail addresses, and removes those it finds in notes.</p>

<h2>On your phone</h2>
<p>The app keeps a copy of your schedule, hours, reviews and profile so that it works without a connection. Your sign-in is held in the phone's secure storage. Signing out removes both. Your App Lock PIN, fingerprint and face never leave your phone.</p>

<h2>How long we keep it</h2>
<p>We keep your account until you delete it. Sign-in codes and attempts are removed within two days, copies of messages after 30 days, and activity after 90 days.</p>
<p>Deleting your account erases your profile, number, photo, hours, time off, activity, SOS locations and our messages about you. Spas keep their booking records, and reviews are kept without a link to you.</p>

<h2>Your choices</h2>
<p>You can edit your profile and delete your account in the app, under Profile, or <a href="{% url 'delete_account' %}">delete it on the web</a>. For a copy of your information, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. You can also complain to the data protection authority where you live.</p>

<h2>Adults only</h2>
<p>Vetiver is for people aged 18 and over.</p>
{% endblock %}
