{% extends "admin/base_site.html" %}
{% block content %}
<p>Copy this key now. It is not stored and cannot be shown again.</p>
<p><code>{{ key }}</code></p>
<p><a href="{% url 'admin:partners_apikey_changelist' %}">Back to API keys</a></p>
{% endblock %}
