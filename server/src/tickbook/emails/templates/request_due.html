{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ "A request" if request_count == 1 else "%d requests" % request_count }} from {{ firm_name }} {{ "is" if request_count == 1 else "are" }} now due.</p>
{{ render_button("Answer now", link) }}
<p>You’ll also find your requests when you open the Tickbook app.</p>
{% endblock %}
