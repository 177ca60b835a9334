{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>A job for {{ client_name or "the firm" }} is ready for your review.</p>
{{ render_button("Open the job", link) }}
<p>You’ll also find it on your Dashboard in the Tickbook app.</p>
{% endblock %}
