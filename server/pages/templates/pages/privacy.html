{% extends "core/page.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="secondary">Version {{ terms_version }}</p>
<p>Vetiver is a work app for therapists at partner spas. {{ operator_name }} runs it and is responsible for the information described here.</p>

<h2>What we collect, and why</h2>
<ul>
  <li><strong>Your mobile number</strong>, to text you a sign-in code. It is linked to your account.</li>
  <li><strong>Your name</strong>, so that spas know who is asking to join.</li>
  <li><strong>Your confirmation</strong> that you are 18 or older, and the version of the terms that you accepted.</li>
  <li><strong>Your work records</strong>: the spas you ask to join, the bookings they assign to you, and when and how each client checked in.</li>
  <li><strong>Sign-in attempts</strong>, counted by a scrambled form of your number and network address, to stop abuse.</li>
</ul>

<h2>Who sees it</h2>
<ul>
  <li>A spa that you ask to join sees your profile and its own bookings with you. It never sees your bookings at another spa.</li>
  <li>Mobile carriers handle your number to deliver text messages.</li>
</ul>
<p>We do not sell your information, show advertising or track you across other apps.</p>

<h2>Your clients</h2>
<p>You see a client's name and the spa's notes for a booking. Vetiver does not store clients' phone numbers or e-mail addresses, and removes those it finds in notes.</p>

<h2>On your phone</h2>
<p>The app keeps a copy of your schedule and profile so that it works without a connection. Your sign-in is held in the phone's secure storage. Signing out removes both.</p>

<h2>Your choices</h2>
<p>To see, correct or erase your information, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. You can also complain to the data protection authority where you live.</p>

<h2>Adults only</h2>
<p>Vetiver is for people aged 18 and over.</p>
{% endblock %}
