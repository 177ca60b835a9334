{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ author_name }} at {{ firm_name }} has sent you a request.{{ " Please answer by %s." % due_date if due_date }}</p>
<p>Open the Tickbook app to read and answer it.</p>
{{ render_button("Open Tickbook", "tickbook://") }}
{% endblock %}
