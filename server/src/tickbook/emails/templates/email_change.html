{% extends "layout.html" %}
{% from "macros.html" import render_code %}
{% block content %}
<p>Hello {{ display_name }},</p>
<p>Enter this code in the Tickbook app to sign in with this address from now on.</p>
{{ render_code(code) }}
<p>It works once, for {{ lifetime_minutes }} minutes. Never share it.</p>
{% endblock %}
{% block footer %}If you didn't ask for this, ignore this email. Nothing changes without the code.{% endblock %}
