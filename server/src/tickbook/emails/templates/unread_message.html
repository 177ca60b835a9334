{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ client_name }} sent a message that you haven't read yet.</p>
{{ render_button("Read the message", link) }}
<p>You’ll also find it in the Tickbook app, under Messages.</p>
{% endblock %}
