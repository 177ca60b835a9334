{% macro render_code(code) %}
<p style="margin:20px 0;padding:16px;background:#F4F2F0;border-radius:16px;text-align:center;font:700 24px/1.3 Menlo,Consolas,monospace;letter-spacing:2px">Code: {{ code }}</p>
{% endmacro %}

{% macro render_button(label, url) %}
<p style="margin:20px 0"><a href="{{ url }}" style="display:block;padding:16px;background:#3F3531;color:#FFFFFF;border-radius:16px;text-align:center;font-weight:600;text-decoration:none">{{ label }}</a></p>
{% endmacro %}
