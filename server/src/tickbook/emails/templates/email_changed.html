{% extends "layout.html" %}
{% block content %}
<p>This address no longer signs in to Tickbook, and gets no more emails from it.</p>
{% endblock %}
{% block footer %}If you use Tickbook and didn't make this change, tell your firm's admin right away.{% endblock %}
