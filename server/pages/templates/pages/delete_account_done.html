{% extends "core/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% if had_account %}
<h1>Your account is deleted</h1>
<p>Your details have been erased and your phone is signed out. You're welcome back at any time.</p>
{% else %}
<h1>Nothing to delete</h1>
<p>This number has no Vetiver account.</p>
{% endif %}
{% endblock %}
