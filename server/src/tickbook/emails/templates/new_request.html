{% extends "layout.html" %}
{% from "macros.html" import render_button %}
{% block content %}
<p>Hello {{ recipient_name }},</p>
<p>{{ author_name }} at {{ firm_name }} has sent you a request.{{ " Please answer by %s." % due_date if due_date }}</p>
{{ render_button("Read and answer", link) }}
<p>You’ll also find it when you open the Tickbook app.</p>
{% endblock %}
