{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ client_name }} sent a message that you haven't read yet.</p>
<p>Open Messages in the Tickbook app to reply.</p>
{{ render_button("Open Tickbook", "tickbook://") }}
{% endblock %}
