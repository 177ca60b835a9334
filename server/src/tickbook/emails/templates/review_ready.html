{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>A job for {{ client_name or "the firm" }} is ready for your review.</p>
<p>You'll find it on your Dashboard in the Tickbook app.</p>
{{ render_button("Open Tickbook", "tickbook://") }}
{% endblock %}
