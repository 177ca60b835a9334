{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ "A request" if request_count == 1 else "%d requests" % request_count }} from {{ firm_name }} {{ "is" if request_count == 1 else "are" }} now due.</p>
<p>Open the Tickbook app to answer.</p>
{{ render_button("Open Tickbook", "tickbook://") }}
{% endblock %}
