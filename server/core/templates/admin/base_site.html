{% extends "admin/base_site.html" %}
{% load static %}
{% block extrastyle %}{{ block.super }}
<link rel="icon" href="{% static 'core/icon.svg' %}">
<style>
  body {
    --secondary: #007b8e;
    --header-bg: #007b8e;
    --header-branding-color: #fff;
    --accent: #fff;
    --breadcrumbs-bg: #064e5b;
    --button-bg: #007b8e;
    --default-button-bg: #064e5b;
  }
</style>
{% endblock %}
