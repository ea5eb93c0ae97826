{% if reason %}
<p class="error" role="alert">
  {% if reason == "invalid_phone" %}That number doesn't look right. Start with + and your country code.
  {% elif reason == "country_not_supported" %}We can't text numbers in that country. Please write to {{ operator_email }}.
  {% elif reason == "sms_unavailable" %}We couldn't send the text. Try again in a minute.
  {% elif reason == "invalid_input" %}Type DELETE to confirm.
  {% elif reason == "invalid_sign_in_code" %}That code isn't right. Check your latest text.
  {% elif reason == "sign_in_code_expired" %}That code has expired. Ask for a new one.
  {% else %}Too many tries. Try again in {{ wait_min }} minute{{ wait_min|pluralize }}.
  {% endif %}
</p>
{% endif %}
