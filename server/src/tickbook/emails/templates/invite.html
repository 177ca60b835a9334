{% extends "layout.html" %}
{% from "macros.html" import render_button, render_code %}
{% block content %}
<p>{{ inviter_name }} has invited you to {% if is_client %}follow your work with {{ firm_name }} and message the firm{% else %}join the team of {{ firm_name }}{% endif %} in the Tickbook app.</p>
{{ render_button("Accept the invite", link) }}
<p>Or open the app, tap “Accept invite” and enter this code.</p>
{{ render_code(code) }}
<p>It works once, for {{ lifetime_days }} days.</p>
{% endblock %}
{% block footer %}If you weren't expecting this invite, ignore this email.{% endblock %}
