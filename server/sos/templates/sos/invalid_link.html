{% extends "core/page.html" %}
{% block title %}SOS{% endblock %}
{% block content %}
<h1>This link doesn't work</h1>
<p>Part of it may be missing. Don't wait: call the therapist on the number in the message.</p>
{% endblock %}
